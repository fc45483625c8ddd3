<!-- The launch screen below API 31. Later versions use the windowSplashScreen attributes. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/screen_background" />
    <item android:drawable="@drawable/launch_mark" android:gravity="center" />
</layer-list>
