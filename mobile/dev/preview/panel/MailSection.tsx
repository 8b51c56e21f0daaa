import { useQuery } from "@tanstack/react-query";
import axios from "axios";
import type { ReactNode } from "react";

import { ListRow } from "../../../src/components/common/ListRow";
import { apiBaseUrl } from "../settings";
import { EmptyRow, Section } from "./Section";

interface Mail {
  to: string;
  subject: string;
  text: string;
}

const POLL_INTERVAL_MS = 3000;

export function MailSection(): ReactNode {
  const { data: mails } = useQuery({
    queryKey: ["mail"],
    queryFn: async () => (await axios.get<Mail[]>(`${apiBaseUrl}/dev/mail`)).data,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const mail = mails?.at(-1);

  return (
    <Section title="Latest mail">
      {mail ? (
        <ListRow overline={`To ${mail.to}`} title={mail.subject} subtitle={mail.text} />
      ) : (
        <EmptyRow text="Password reset codes arrive here." />
      )}
    </Section>
  );
}
