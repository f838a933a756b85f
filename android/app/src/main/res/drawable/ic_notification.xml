<!-- Drawn by scripts/drawIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="38" android:viewportHeight="38">
    <group android:translateX="-35" android:translateY="-35">
        <path android:fillColor="#FFFFFF" android:pathData="M37.50,51.50a3.5,4.5 0 1,0 7,0a3.5,4.5 0 1,0 -7,0zM45.25,43.00a3.75,5 0 1,0 7.5,0a3.75,5 0 1,0 -7.5,0zM55.25,43.00a3.75,5 0 1,0 7.5,0a3.75,5 0 1,0 -7.5,0zM63.50,51.50a3.5,4.5 0 1,0 7,0a3.5,4.5 0 1,0 -7,0zM54,51c-5,0 -6,4 -9,7c-4,4 -2,10 3,10c2,0 4,-1 6,-1s4,1 6,1c5,0 7,-6 3,-10c-3,-3 -4,-7 -9,-7z" />
    </group>
</vector>
