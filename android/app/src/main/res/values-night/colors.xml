<resources>
    <color name="window_background">#131318</color>
    <color name="accent">#C1C1FF</color>
</resources>
