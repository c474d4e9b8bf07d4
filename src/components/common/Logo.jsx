import { Image } from "react-native";

const logoImage = require("../../../assets/images/logo.png");

const LOGO_SIZE = 56;

export default function Logo() {
  return <Image source={logoImage} style={{ width: LOGO_SIZE, height: LOGO_SIZE }} aria-hidden />;
}
