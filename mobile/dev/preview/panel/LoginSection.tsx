import { useMutation, useQuery } from "@tanstack/react-query";
import axios from "axios";
import type { ReactNode } from "react";

import type { AuthSession } from "../../../src/api/generated";
import { Chip } from "../../../src/components/common/Chip";
import { ListRow } from "../../../src/components/common/ListRow";
import { apiBaseUrl } from "../settings";
import { type ControlsProps, EmptyRow, Section } from "./Section";

interface TestLogin {
  label: string;
  email: string;
  password: string;
}

const RETRY_DELAY_MS = 2000;

export function LoginSection({ controls }: ControlsProps): ReactNode {
  const { data: logins } = useQuery({
    queryKey: ["logins"],
    queryFn: async () => (await axios.get<TestLogin[]>(`${apiBaseUrl}/dev/logins`)).data,
    retry: true,
    retryDelay: RETRY_DELAY_MS,
  });
  const signIn = useMutation({
    async mutationFn({ email, password }: TestLogin) {
      const url = `${apiBaseUrl}/v1/auth/sign-in`;
      const { data: session } = await axios.post<AuthSession>(url, { email, password });
      await controls.completeSignIn(session);
    },
  });

  return (
    <Section title="Test logins">
      {!logins && <EmptyRow text={`Waiting for the development server at ${apiBaseUrl}`} />}
      {logins?.map(login => (
        <ListRow
          key={login.email}
          title={login.label}
          subtitle={`${login.email} · ${login.password}`}
          trailing={
            <Chip
              label="Sign in"
              accessibilityLabel={`Sign in as ${login.email}`}
              onPress={() => signIn.mutate(login)}
            />
          }
        />
      ))}
      {signIn.error && <EmptyRow text={`Sign-in failed: ${signIn.error.message}`} />}
    </Section>
  );
}
