<resources>
  <style name="Theme.Songround" parent="Theme.AppCompat.NoActionBar">
    <item name="android:editTextBackground">@android:color/transparent</item>
    <item name="android:windowBackground">@color/background</item>
    <item name="colorAccent">@color/accent</item>
    <!-- The Cast dialogs require an opaque colorPrimary. -->
    <item name="colorPrimary">@color/panel</item>
  </style>

  <style name="Theme.Songround.Launch" parent="Theme.SplashScreen">
    <item name="postSplashScreenTheme">@style/Theme.Songround</item>
    <item name="windowSplashScreenAnimatedIcon">@drawable/launch_mark</item>
    <item name="windowSplashScreenBackground">@color/background</item>
  </style>
</resources>
