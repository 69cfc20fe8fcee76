import resolveConfig from "tailwindcss/resolveConfig";
import { FONT_FAMILIES } from "~/lib/theme";

it("keeps the app's fonts under NativeWind's phone preset", () => {
  process.env.NATIVEWIND_OS = "android";

  const { theme } = resolveConfig(jest.requireActual("~/tailwind.config.js"));

  expect(theme.fontFamily).toMatchObject(FONT_FAMILIES);
});
