plugins {
    application
    kotlin("jvm")
}

repositories { mavenCentral() }

dependencies {
    implementation("com.quickslot:core")
    implementation("dnsjava:dnsjava:3.6.3")
}

kotlin {
    jvmToolchain(17)
    compilerOptions { allWarningsAsErrors = true }
}

application {
    mainClass = "com.quickslot.harness.EngineMainKt"
    applicationDefaultJvmArgs = listOf(
        // A small fixed heap turns a leak into a failure.
        "-Xms32m",
        "-Xmx32m",
        "-XX:+UseSerialGC",
        // At a few queries a second, HotSpot's default thresholds leave the engine interpreted for minutes.
        "-XX:TieredStopAtLevel=1",
        "-XX:CompileThresholdScaling=0.05",
    )
}
