<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
    <item name="colorPrimary">@color/showfinch_blue</item>
    <item name="colorAccent">@color/showfinch_blue</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    <item name="android:windowBackground">@color/showfinch_page</item>
    <item name="android:windowLightStatusBar">true</item>
  </style>

  <style name="LaunchTheme" parent="Theme.SplashScreen">
    <item name="windowSplashScreenAnimatedIcon">@drawable/launch_mark</item>
    <item name="windowSplashScreenBackground">@color/showfinch_page</item>
    <item name="postSplashScreenTheme">@style/AppTheme</item>
    <item name="android:windowLightStatusBar">true</item>
  </style>
</resources>
