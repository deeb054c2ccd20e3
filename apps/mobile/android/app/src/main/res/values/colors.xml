<resources>
  <color name="showfinch_blue">#146CC0</color>
  <color name="showfinch_page">#F7FBFF</color>
</resources>
