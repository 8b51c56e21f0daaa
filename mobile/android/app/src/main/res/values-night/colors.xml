<resources>
  <color name="primary">#4FD8CE</color>
  <color name="window_background">#0F1817</color>
  <color name="bootsplash_background">#143835</color>
</resources>
