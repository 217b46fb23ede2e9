import {
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import App from "../App";
import { statements } from "./fakes/sqlite";

const launch = async () => {
  await render(<App />);
  await screen.findByLabelText("Search bindings");
};

const relaunch = async () => {
  await screen.unmount();
  await launch();
};

const press = async (name, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name }));
const choose = (name) => press(name, "radio");
const openTab = async (name) =>
  fireEvent.press((await screen.findAllByLabelText(name)).at(-1));
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const see = async (text) =>
  expect(await screen.findByText(text)).toBeOnTheScreen();
const gone = (text) =>
  waitFor(() => expect(screen.queryByText(text)).toBeNull());
const labels = (pattern) =>
  screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props["aria-label"] ?? props.accessibilityLabel);

/** The system's back button or gesture. */
const goBack = async () => {
  const screens = screen.container.queryAll(
    (node) => node.type === "RNSScreen" && node.props.onDismissed,
  );
  const top = screens.at(-1);
  await fireEvent(
    top,
    top.props.preventNativeDismiss ? "nativeDismissCancelled" : "dismissed",
    {
      nativeEvent: { dismissCount: 1 },
    },
  );
};

/** Makes matching statements fail, as on a full disk. Returns a function that mends it. */
const failStatements = (pattern) => {
  statements.before = (source) => {
    if (pattern.test(source)) throw new Error("database or disk is full");
  };
  return () => (statements.before = null);
};

export {
  choose,
  failStatements,
  goBack,
  gone,
  labels,
  launch,
  openTab,
  press,
  relaunch,
  see,
  type,
};
