import "expo";
import "./lib/head-start";
import "expo-router/entry";
