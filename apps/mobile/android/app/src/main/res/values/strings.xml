<resources>
  <string name="app_name">Showfinch</string>
  <string name="indicator_channel">Recording</string>
  <string name="indicator_screen">Recording your screen</string>
  <string name="indicator_camera">Recording your camera</string>
  <string name="indicator_paused">Paused at %1$s</string>
  <string name="indicator_stop">Stop</string>
  <string name="upload_channel">Uploads</string>
  <string name="upload_title">Uploading</string>
</resources>
