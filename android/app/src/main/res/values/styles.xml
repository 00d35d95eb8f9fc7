<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Also the launch screen's colour. -->
        <item name="android:windowBackground">@color/window_background</item>
        <!-- Text cursors, selection handles and the pickers' dialogs. -->
        <item name="colorAccent">@color/accent</item>
    </style>
</resources>
