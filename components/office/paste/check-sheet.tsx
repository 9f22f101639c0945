import type { ReactElement } from "react";
import { officeText as t } from "@/hooks/use-office-text";
import type { TitleRef } from "@/shared/contracts/common";
import { TitleSearch } from "../../titles/title-search";
import { CardList } from "../../ui/card";
import { Row } from "../../ui/row";
import { Sheet } from "../../ui/sheet";
import { fieldName } from "../field-names";
import { ColumnList, MeaningOfColumn, SourceOfField } from "./column-choices";
import { OptionsForm } from "./options-form";
import { RowForm } from "./row-form";
import type { OpenSheet, Review } from "./review";

type Props = Parameters<typeof OptionsForm>[0] & { shown: OpenSheet };

function Unmatched({ check, open }: Review): ReactElement {
  return (
    <CardList>
      {check.report?.unmatched.map(({ line, name, kind }) => (
        <Row key={`${line} ${name}`} title={name} onPress={() => open({ sheet: "match", name, kind })} />
      ))}
    </CardList>
  );
}

function contentOf({ shown, check, ...rest }: Props): [title: string, content: ReactElement] {
  if (!check || shown.sheet === "options")
    return [t("options.title"), <OptionsForm key="options" check={check} {...rest} />];
  const props = { check, ...rest };
  const { draft, open, onClose } = props;
  switch (shown.sheet) {
    case "row":
      return [t("table.line", { line: shown.line }), <RowForm key="row" {...props} {...shown} />];
    case "field":
      return [
        t("table.whichIs", { field: fieldName(shown.field) }),
        <SourceOfField key="field" {...props} {...shown} />,
      ];
    case "columns":
      return shown.heading === undefined
        ? [t("table.columns"), <ColumnList key="all" {...props} onChoose={(heading) => open({ ...shown, heading })} />]
        : [
            t("table.whatIs", { heading: shown.heading }),
            <MeaningOfColumn key="one" {...props} heading={shown.heading} />,
          ];
    case "match": {
      const choose = (title: TitleRef): void => {
        draft.match(shown.name, title);
        onClose();
      };
      const search = <TitleSearch key="match" hint={t("titles.find")} kinds={[shown.kind]} onChoose={choose} />;
      return [t("table.whichTitle", { name: shown.name }), search];
    }
    default:
      return [t("table.unmatched"), <Unmatched key="unmatched" {...props} />];
  }
}

/** One sheet whose content changes, since a phone cannot close one modal as it opens another. */
export function CheckSheet(props: Props): ReactElement {
  const [title, content] = contentOf(props);
  return (
    <Sheet title={title} onClose={props.onClose}>
      {content}
    </Sheet>
  );
}
