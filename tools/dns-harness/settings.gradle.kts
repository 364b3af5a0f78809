pluginManagement {
    repositories { mavenCentral() }
    // Keep equal to the version in android/core/settings.gradle.kts.
    plugins { kotlin("jvm") version "2.1.20" }
}

rootProject.name = "dns-harness"

includeBuild("../../android/core") {
    dependencySubstitution { substitute(module("com.quickslot:core")).using(project(":")) }
}
