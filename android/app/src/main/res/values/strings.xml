<resources>
    <string name="app_name">Pipit</string>
</resources>
