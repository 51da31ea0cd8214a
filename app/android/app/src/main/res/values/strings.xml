<resources>
    <string name="app_name">Monthcast</string>
</resources>
