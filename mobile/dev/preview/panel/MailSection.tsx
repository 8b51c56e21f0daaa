import { useQuery } from "@tanstack/react-query";
import axios from "axios";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ListRow } from "../../../src/components/common/ListRow";
import { TextField } from "../../../src/components/common/TextField";
import { spacing } from "../../../src/theme";
import { apiBaseUrl } from "../settings";
import { EmptyRow, Section } from "./Section";

interface Mail {
  subject: string;
  text: string;
}

const POLL_INTERVAL_MS = 3000;

export function MailSection(): ReactNode {
  const [to, setTo] = useState("test@example.com");
  const { data: mails } = useQuery({
    queryKey: ["mail", to],
    queryFn: async () =>
      (await axios.get<Mail[]>(`${apiBaseUrl}/dev/mail`, { params: { to } })).data,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const mail = mails?.at(-1);

  return (
    <Section title="Latest mail">
      <View style={styles.field}>
        <TextField label="Inbox of" value={to} onChangeText={setTo} />
      </View>
      {mail ? (
        <ListRow title={mail.subject} subtitle={mail.text} />
      ) : (
        <EmptyRow text="Password reset codes arrive here." />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ field: { padding: spacing.md } });
