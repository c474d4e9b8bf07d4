import { Image } from "react-native";

const logoImage = require("../../../assets/images/logo.png");

export default function Logo({ size = 56 }) {
  return <Image source={logoImage} style={{ width: size, height: size }} aria-hidden />;
}
