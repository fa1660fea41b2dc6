import {
  checkImportSize,
  MAX_IMPORT_MB,
  MAX_IMPORT_ROWS,
  readFleetSheet,
  type FleetSheet,
} from "@maritime/domain/fleet/import/sheet";
import { decodeText } from "@maritime/domain/tables/decode";
import { useState } from "react";
import { pickFile } from "@/platform/files";
import { Button } from "@/ui/Button";
import { reasonOf } from "@/ui/dialog";
import { plain } from "@/ui/format";
import { TextRow } from "@/ui/inputs/TextRow";
import { ScrollBody } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

/** The source that has no file name. */
export const PASTED = "Pasted cells";

interface Props {
  pasted: string;
  onPaste: (text: string) => void;
  onRead: (source: string, sheet: FleetSheet) => void;
}

export function ImportSource({ pasted, onPaste, onRead }: Props) {
  const [failure, setFailure] = useState<string | null>(null);

  async function show(read: () => Promise<void> | void): Promise<void> {
    setFailure(null);
    try {
      await read();
    } catch (error) {
      setFailure(reasonOf(error));
    }
  }

  async function readFile(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    checkImportSize(file.size);
    onRead(file.name, readFleetSheet(decodeText(await file.readBytes())));
  }

  return (
    <Screen title="Import vessels">
      <ScrollBody>
        <Text tone="textSecondary">
          One vessel a row, under headings such as Name, DWT, Laden speed and Ballast speed. You see
          what each row would do before anything is saved.
        </Text>
        {failure && <Notice status="danger">{failure}</Notice>}
        <Section bare footer={`Up to ${MAX_IMPORT_MB} MB and ${plain(MAX_IMPORT_ROWS)} rows.`}>
          <Button
            kind={pasted ? "secondary" : "primary"}
            icon="upload-file"
            label="Choose a CSV file"
            onPress={() => show(readFile)}
          />
        </Section>
        <Section>
          <TextRow
            multiline
            autoCorrect={false}
            autoCapitalize="none"
            label="Or paste cells"
            placeholder="Copy the rows from your spreadsheet, with their headings"
            value={pasted}
            onChange={onPaste}
          />
        </Section>
        {pasted ? (
          <Button
            kind="primary"
            label="Preview"
            onPress={() => show(() => onRead(PASTED, readFleetSheet(pasted)))}
          />
        ) : null}
      </ScrollBody>
    </Screen>
  );
}
