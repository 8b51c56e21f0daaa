import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { signUp, type SignUpRequest } from "../../api/generated";
import { createAccountSchema } from "../../components/auth/accountSchemas";
import { FailureNotice } from "../../components/auth/FailureNotice";
import {
  EMAIL_FIELD,
  NAME_FIELD,
  NEW_PASSWORD_FIELD,
  NEXT_FIELD,
} from "../../components/auth/fieldProps";
import { useAuthentication } from "../../components/auth/useAuthentication";
import { Button } from "../../components/common/Button";
import { FormTextField } from "../../components/common/FormTextField";
import { MascotBubble } from "../../components/common/MascotBubble";
import { Screen } from "../../components/common/Screen";
import { StackHeader } from "../../components/common/StackHeader";
import { useDiscardGuard } from "../../components/common/useDiscardGuard";
import { useCalendar } from "../../hooks/useCalendar";
import type { AuthScreenProps } from "../../navigation/routes";

const EMAIL_TAKEN_MESSAGE = "This email already has an account. Go back to sign in.";

export function CreateAccountScreen({ route }: AuthScreenProps<"CreateAccount">): ReactNode {
  const { timeZone } = useCalendar();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(createAccountSchema),
    defaultValues: { displayName: "", email: "", password: "", ...route.params },
  });
  const { sendRequest, failure, isPending, switchAccountDialog } = useAuthentication<
    Omit<SignUpRequest, "timezone">
  >((values, client) => signUp({ client, body: { ...values, timezone: timeZone } }), {
    email_taken: () => setError("email", { type: "taken", message: EMAIL_TAKEN_MESSAGE }),
  });
  const { discardDialog } = useDiscardGuard(
    formState.isDirty && formState.errors.email?.type !== "taken",
  );
  const submitForm = (): void => void handleSubmit(sendRequest)();

  return (
    <Screen
      header={<StackHeader title="Create account" />}
      footer={<Button label="Create account" isLoading={isPending} onPress={submitForm} />}>
      {!failure && (
        <MascotBubble title="Hi, I'm Pip!" message="I grow a little with everything you finish." />
      )}
      <FailureNotice title="Couldn't create your account" failure={failure} />
      <FormTextField
        {...NAME_FIELD}
        {...NEXT_FIELD}
        control={control}
        name="displayName"
        onSubmitEditing={() => setFocus("email")}
      />
      <FormTextField
        {...EMAIL_FIELD}
        {...NEXT_FIELD}
        control={control}
        name="email"
        onSubmitEditing={() => setFocus("password")}
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD}
        control={control}
        name="password"
        label="Password"
        onSubmitEditing={submitForm}
      />
      {switchAccountDialog}
      {discardDialog}
    </Screen>
  );
}
