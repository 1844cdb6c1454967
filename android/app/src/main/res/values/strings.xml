<resources>
    <string name="app_name">Dotcade</string>
</resources>
