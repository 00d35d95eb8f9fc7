<resources>
    <color name="window_background">#FCF8FF</color>
    <color name="accent">#4F4FB5</color>
    <color name="launcher_background">#4F4FB5</color>
</resources>
