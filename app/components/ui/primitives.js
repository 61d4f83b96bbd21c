export { KeyboardAvoidingView, Text, View } from "react-native";
