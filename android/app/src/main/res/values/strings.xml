<resources>
    <string name="app_name">Greenpin</string>
</resources>
