import { useState } from "react";
import { useWatch } from "react-hook-form";
import { TextField } from "@/forms/fields";
import { useLaytimeForm } from "@/laytime/hooks/useLiveLaytime";
import { PortPicker } from "@/ports/components/PortPicker";
import { Button, Cluster } from "@/ui/Button";
import { ZonePicker } from "./ZonePicker";

/** Where a call is: a listed port, which brings its zone, or a typed name and a chosen zone. */
export function PlaceFields({ position }: { position: number }) {
  const { control, setValue } = useLaytimeForm();
  const at = `ports.${position}` as const;
  const [portId, portName, tz] = useWatch({
    control,
    name: [`${at}.portId`, `${at}.portName`, `${at}.tz`],
  });
  const [naming, setNaming] = useState(false);
  const unlisted = !portId && (naming || Boolean(portName || tz));

  function place(id: string | null, name: string, zone: string | null): void {
    setValue(`${at}.portId`, id);
    setValue(`${at}.portName`, name);
    setValue(`${at}.tz`, zone);
  }

  return (
    <>
      <PortPicker
        label="Port"
        value={portId}
        otherValue={unlisted ? "Not listed" : null}
        onChange={(port) => port && place(port.id, port.name, port.tz)}
        extra={(query, close) => (
          <Cluster>
            <Button
              small
              label="My port is not listed"
              onPress={() => {
                close();
                setNaming(true);
                if (!unlisted) place(null, query.trim(), null);
              }}
            />
          </Cluster>
        )}
      />
      {unlisted && (
        <TextField control={control} name={`${at}.portName`} label="Port name" limit={120} />
      )}
      {(unlisted || (portId && !tz)) && (
        <ZonePicker value={tz} onChange={(zone) => setValue(`${at}.tz`, zone)} />
      )}
    </>
  );
}
