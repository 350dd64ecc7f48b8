<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#0099FF" android:endColor="#1BC5BD" />
</shape>
