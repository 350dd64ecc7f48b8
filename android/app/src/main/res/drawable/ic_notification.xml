<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="68" android:viewportHeight="68">
    <group android:translateX="-14" android:translateY="-14">
        <path android:fillColor="#FFFFFF" android:pathData="M21 27a7 7 0 1 0 14 0a7 7 0 1 0 -14 0z" />
        <path android:fillColor="#FFFFFF" android:pathData="M50 18c13 10 21 24 22 40H50zM45 32v26H26c3-11 10-20 19-26zM20 63h56c-3 9-10 14-19 14H39c-9 0-16-5-19-14z" />
    </group>
</vector>
