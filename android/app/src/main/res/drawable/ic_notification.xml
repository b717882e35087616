<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="52" android:viewportHeight="52">
    <group android:translateX="4" android:translateY="4">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd"
            android:pathData="M14 0h16a14 14 0 0 1 14 14v16a14 14 0 0 1 -14 14H4a4 4 0 0 1 -4 -4V14A14 14 0 0 1 14 0z M10.7 20a1.3 1.3 0 0 1 2.6 0v4a1.3 1.3 0 0 1 -2.6 0z M15.7 16a1.3 1.3 0 0 1 2.6 0v12a1.3 1.3 0 0 1 -2.6 0z M20.7 12a1.3 1.3 0 0 1 2.6 0v20a1.3 1.3 0 0 1 -2.6 0z M25.7 17a1.3 1.3 0 0 1 2.6 0v10a1.3 1.3 0 0 1 -2.6 0z M30.7 20a1.3 1.3 0 0 1 2.6 0v4a1.3 1.3 0 0 1 -2.6 0z" />
    </group>
</vector>
