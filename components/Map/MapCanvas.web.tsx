export { default } from "./OutlineMap";
