name: Unsigned phone builds

on:
  push:
    branches: [main]
  pull_request:
    paths:
      - apps/mobile/**
      - packages/**
      - package-lock.json
      - .github/workflows/phone-builds.yml
  workflow_dispatch:

permissions:
  contents: read

jobs:
  android:
    runs-on: ubuntu-24.04
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 20
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - run: npm ci
      - run: ./gradlew assembleRelease -PreactNativeArchitectures=arm64-v8a
        working-directory: apps/mobile/android

  ios:
    runs-on: macos-26
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 20
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.4'
          bundler-cache: true
          working-directory: apps/mobile
      - run: npm ci
      - run: bundle exec pod install
        working-directory: apps/mobile/ios
      - name: Build the app and its two extensions
        run: |
          xcodebuild build \
            -workspace Showfinch.xcworkspace \
            -scheme Showfinch \
            -configuration Release \
            -destination generic/platform=iOS \
            CODE_SIGNING_ALLOWED=NO
        working-directory: apps/mobile/ios
