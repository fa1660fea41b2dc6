import type { FieldValues } from "react-hook-form";
import { SelectRow } from "@/ui/inputs/choiceRows";
import { useField, type Binding } from "./fields";

/** The currencies that freight, port costs and spares are mostly settled in. */
const USUAL =
  "USD EUR GBP SGD AED AUD BRL CAD CHF CNY DKK HKD IDR INR JPY KRW MYR NOK NZD PLN SAR SEK TRY ZAR".split(
    " ",
  );

export function CurrencyField<Values extends FieldValues>(
  props: Binding<Values> & { hint?: string; disabled?: boolean },
) {
  const field = useField<Values, string>(props, "");
  const codes = field.value === "" || USUAL.includes(field.value) ? USUAL : [field.value, ...USUAL];
  return (
    <SelectRow
      label="Currency"
      {...props}
      {...field}
      options={codes.map((code) => ({ value: code, label: code }))}
    />
  );
}
