import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import FieldRow from "@/components/common/FieldRow";
import NoticeBanner from "@/components/common/NoticeBanner";
import SectionHeader from "@/components/common/SectionHeader";
import TextField from "@/components/common/TextField";
import { useFocusOrder } from "@/hooks/useFocusOrder";
import { useFormatters } from "@/hooks/useFormatters";
import { bindField } from "@/utils/bindField";
import { CERTIFICATE_FIELD_LIMITS } from "@/utils/certificateForm";

/** Keeps client data out of the system's autofill store and the keyboard's dictionary. */
const PRIVATE_INPUT_PROPS = { autoComplete: "off", autoCorrect: false, importantForAutofill: "no" };

export default function CertificateFields({ formik, owner, assignment }) {
  const { t } = useTranslation();
  const { formatUserName } = useFormatters();
  const getFocusProps = useFocusOrder();
  const lawyers = { owner, assignee: assignment.assignee };

  const getFieldProps = (name, nextName) => ({
    label: t(`handover.certificate.fields.${name}`),
    ...bindField(formik, name),
    ...getFocusProps(name, nextName),
  });
  const getMultilineProps = (name) => ({
    ...getFieldProps(name),
    multiline: true,
    maxLength: CERTIFICATE_FIELD_LIMITS[name].maxLength,
  });

  return (
    <>
      <SectionHeader title={t("handover.certificate.sections.client")} />
      <NoticeBanner
        tone="success"
        icon="lock-closed"
        message={t("handover.certificate.privacyNotice")}
      />
      <TextField
        {...getFieldProps("clientName", "clientAddress")}
        {...PRIVATE_INPUT_PROPS}
        autoCapitalize="words"
      />
      <TextField {...getMultilineProps("clientAddress")} {...PRIVATE_INPUT_PROPS} />
      <TextField
        {...getFieldProps("notary", "notaryDate")}
        {...PRIVATE_INPUT_PROPS}
        autoCapitalize="words"
        placeholder={t("handover.certificate.placeholders.notary")}
      />
      <FieldRow>
        <TextField
          {...getFieldProps("notaryDate", "journalNumber")}
          {...PRIVATE_INPUT_PROPS}
          keyboardType="numbers-and-punctuation"
          placeholder={t("handover.certificate.placeholders.notaryDate")}
        />
        <TextField
          {...getFieldProps("journalNumber", "court")}
          {...PRIVATE_INPUT_PROPS}
          keyboardType="numbers-and-punctuation"
        />
      </FieldRow>

      <SectionHeader title={t("handover.certificate.sections.scope")} className="mt-3" />
      <TextField {...getFieldProps("court", "fileNumber")} autoCapitalize="words" />
      <TextField {...getFieldProps("fileNumber", "scope")} autoCorrect={false} />
      <TextField {...getMultilineProps("scope")} />

      {Object.entries(lawyers).map(([role, user]) => (
        <Fragment key={role}>
          <SectionHeader
            title={formatUserName(user)}
            caption={t(`handover.certificate.sections.${role}`)}
            className="mt-3"
          />
          {role === "assignee" && !assignment.acknowledgedAt ? (
            <NoticeBanner tone="info" message={t("handover.certificate.officeHidden")} />
          ) : null}
          <TextField {...getFieldProps(`${role}Tax`, `${role}Address`)} autoCapitalize="words" />
          <TextField {...getMultilineProps(`${role}Address`)} />
        </Fragment>
      ))}
    </>
  );
}
