<resources>
    <string name="app_name">Giờ &amp; Lịch</string>
</resources>
