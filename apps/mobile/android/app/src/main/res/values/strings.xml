<resources>
    <string name="app_name">Hearthfile</string>
</resources>
