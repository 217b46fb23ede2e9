import { registerRootComponent } from "expo";
import "react-native-get-random-values";
import App from "./App";

registerRootComponent(App);
