import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { DateTimeRow } from "@/ui/inputs/dateRows";
import { SubmitContext } from "@/ui/inputs/FieldFrame";

/** Opens the phone's own picker, checks where it opened, and turns it to `picked`. */
function pick(control: RegExp, opensAt: string, picked: string) {
  const open = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation(() => undefined);
  fireEvent.press(screen.getByRole("button", { name: control }));
  const android = Platform.OS === "android";
  const picker = android
    ? open.mock.lastCall![0]
    : screen.UNSAFE_getAllByProps({ timeZoneName: "UTC" })[0]!.props;
  expect(picker).toMatchObject({ timeZoneName: "UTC", value: new Date(opensAt) });
  act(() => picker.onValueChange({}, new Date(picked)));
  if (!android) fireEvent.press(screen.getByText(/done/i));
}

it("takes a wall-clock date and time from the native picker, whatever the device's zone", () => {
  const onChange = jest.fn();
  render(<DateTimeRow label="NOR" value="2026-03-28T08:00" onChange={onChange} />);
  pick(/^NOR date/, "2026-03-28T12:00Z", "2026-03-29T12:00Z");
  expect(onChange).toHaveBeenLastCalledWith("2026-03-29T08:00");
  pick(/^Choose NOR time/, "2000-01-01T08:00Z", "2000-01-01T02:30Z");
  expect(onChange).toHaveBeenLastCalledWith("2026-03-28T02:30");
});

it("does not save the form when the return key puts the keyboard away", () => {
  const save = jest.fn();
  render(
    <SubmitContext value={save}>
      <DateTimeRow label="NOR" value={null} onChange={jest.fn()} />
    </SubmitContext>,
  );
  fireEvent(screen.getByLabelText("NOR time"), "submitEditing");
  expect(save).not.toHaveBeenCalled();
});
