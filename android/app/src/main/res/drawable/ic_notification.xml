<!-- The outline of assets/icon.svg; the system uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="56"
    android:viewportHeight="56">
    <group android:translateX="-8" android:translateY="-8">
        <path
            android:pathData="M58.3,27 A24,24 0 1 1 45,13.7 M49,36 A13,13 0 1 1 36,23"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M37.2,34.8 L45.4,31.7 L43,30.7 L52.2,21.5 L56.7,21.5 L61.9,16.3 L57.5,16.1 L55.9,14.5 L55.7,10.1 L50.5,15.3 L50.5,19.8 L41.3,29 L40.3,26.6Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="1.5" />
    </group>
</vector>
