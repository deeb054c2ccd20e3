<!-- Drawn by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="100"
  android:viewportHeight="100">
  <group android:pivotX="50" android:pivotY="50" android:scaleX="0.46" android:scaleY="0.46">
    <path
      android:fillColor="#FFFFFF"
      android:fillType="evenOdd"
      android:pathData="M63 9C71 9 77 13 80 19.5L77 27L82 34C83 38 83.5 42 83.5 46C83.5 61 74.5 73 62 76.3V87H68A2 2 0 0 1 68 91H42A2 2 0 0 1 42 87H49V76.8C44 76.2 40 75 36 73.5L15 84C13.5 84.7 12.2 83.8 12.4 82.2L13 77L7 75.5C5.5 75.1 5.2 73.5 6.4 72.5C22 59 37 46 41.5 28C44.5 16 52.5 9 63 9ZM53 77.2V87H58V77ZM67 20.8A3.2 3.2 0 1 0 67 27.2A3.2 3.2 0 1 0 67 20.8ZM48 43.5V61.5C48 63.5 50 64.6 51.7 63.6L67 54.6C68.6 53.6 68.6 51.4 67 50.4L51.7 41.4C50 40.4 48 41.5 48 43.5ZM82.4 20.5L93.5 26C94.4 26.4 94.4 27.6 93.5 28L83.8 32.2L79.9 26.7Z" />
  </group>
</vector>
