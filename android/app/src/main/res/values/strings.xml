<resources>
    <string name="app_name">Dog Virtual Fence</string>
</resources>
