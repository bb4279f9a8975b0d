<!-- The logo at 84 dp, as the app's own splash draws it, on the canvas that Android asks for. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group android:scaleX="0.875" android:scaleY="0.875" android:translateX="102" android:translateY="102">
        <path android:pathData="@string/logo_tile" android:strokeColor="@color/glass_edge" android:strokeWidth="1.15" />
        <path android:pathData="@string/logo_corners" android:strokeColor="@color/on_brand" android:strokeLineCap="round" android:strokeWidth="5" />
        <path android:pathData="@string/logo_pin" android:fillColor="@color/accent" />
    </group>
</vector>
