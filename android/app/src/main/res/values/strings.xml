<resources>
    <string name="app_name">Bitepin</string>
</resources>
