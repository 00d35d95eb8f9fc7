<resources>
    <string name="app_name">Lunar Timer</string>
</resources>
