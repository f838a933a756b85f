<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@drawable/ic_launcher_ground" />
    <item android:drawable="@drawable/ic_launcher_mark" />
</layer-list>
