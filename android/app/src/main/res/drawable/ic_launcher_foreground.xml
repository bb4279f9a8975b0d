<!-- The logo stays inside the circle of 66 dp that no launcher crops. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.6875" android:scaleY="0.6875" android:translateX="21" android:translateY="21">
        <path android:pathData="@string/logo_corners" android:strokeColor="@color/on_brand" android:strokeLineCap="round" android:strokeWidth="5" />
        <path android:pathData="@string/logo_pin" android:fillColor="@color/accent" />
    </group>
</vector>
