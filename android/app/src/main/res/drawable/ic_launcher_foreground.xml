<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M44,32h20a12,12 0,0 1,12 12v20a12,12 0,0 1,-12 12h-20a12,12 0,0 1,-12 -12v-20a12,12 0,0 1,12 -12z"
        android:strokeWidth="3.5"
        android:strokeColor="@color/accent" />
    <path
        android:fillColor="@color/accent"
        android:pathData="M56.5,39L44.5,56.5h8L51.5,69L63.5,51.5h-8z" />
</vector>
