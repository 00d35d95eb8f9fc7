<!-- Made by scripts/make-icons.mjs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path android:pathData="M33,56.5 A21,21 0 0 1 54,35.5"
            android:strokeColor="#FFFFFF" android:strokeAlpha="0.35" android:strokeWidth="5" android:strokeLineCap="round" />
        <path android:pathData="M54,35.5 A21,21 0 1 1 33,56.5"
            android:strokeColor="#FFFFFF" android:strokeAlpha="1" android:strokeWidth="5" android:strokeLineCap="round" />
        <path android:pathData="M49.5,28.5 L58.5,28.5"
            android:strokeColor="#FFFFFF" android:strokeAlpha="1" android:strokeWidth="4" android:strokeLineCap="round" />
        <path android:pathData="M53,44.54 A12,12 0 1 0 65.96,57.5 A9.4,9.4 0 0 1 53,44.54 Z"
            android:fillColor="#F3B9DF" android:fillAlpha="1" />
    </group>
</vector>
