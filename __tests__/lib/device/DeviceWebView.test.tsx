import { act, render } from "@testing-library/react-native";
import { useEffect } from "react";
import { WebView } from "react-native-webview";
import { DeviceWebView } from "~/lib/device/DeviceWebView";

jest.mock("react-native-webview", () => ({ WebView: jest.fn() }));

function renderWebView() {
  const onMount = jest.fn();
  WebView.mockImplementation(function NativeWebView() {
    useEffect(() => void onMount(), []);
    return null;
  });
  render(<DeviceWebView html="<p></p>" accessibilityLabel="Terminal" onMessage={jest.fn()} />);
  return { onMount, props: WebView.mock.lastCall[0] };
}

it.each([
  ["about:blank", true],
  ["http://localhost/", false],
  ["file:///tmp/page.html", false],
  ["hostglass://servers/new", false],
])("answers a request to load %s with %s", (url, expected) => {
  expect(renderWebView().props.onShouldStartLoadWithRequest({ url })).toBe(expected);
});

it.each(["onContentProcessDidTerminate", "onRenderProcessGone"])(
  "replaces the WebView after %s",
  (eventName) => {
    const { onMount, props } = renderWebView();

    act(() => props[eventName]());

    expect(onMount).toHaveBeenCalledTimes(2);
  }
);
