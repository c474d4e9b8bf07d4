import { createAuthRouter } from "../modules/auth/authRoutes.js";
import { createProvinceRouter } from "../modules/provinces/provinceRoutes.js";
import { createUserRouter } from "../modules/users/userRoutes.js";
import { createHealthRouter } from "./healthRoutes.js";

/** Express tries the routers in order, so the busiest come first. */
export const ROUTER_FACTORIES = [
  createUserRouter,
  createAuthRouter,
  createProvinceRouter,
  createHealthRouter,
];
