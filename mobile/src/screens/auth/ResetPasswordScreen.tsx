import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import {
  confirmPasswordReset,
  type PasswordResetConfirmation,
  requestPasswordReset,
} from "../../api/generated";
import { resetPasswordSchema } from "../../components/auth/accountSchemas";
import { FailureNotice } from "../../components/auth/FailureNotice";
import { NEW_PASSWORD_FIELD, NEXT_FIELD } from "../../components/auth/fieldProps";
import { useAuthentication } from "../../components/auth/useAuthentication";
import { Button } from "../../components/common/Button";
import { FormTextField } from "../../components/common/FormTextField";
import { Notice } from "../../components/common/Notice";
import { Screen } from "../../components/common/Screen";
import { StackHeader } from "../../components/common/StackHeader";
import { useShowSnackbar } from "../../contexts/SnackbarContext";
import { useAccountRequest } from "../../hooks/useAccountRequest";
import type { AuthScreenProps } from "../../navigation/routes";

export function ResetPasswordScreen({ route }: AuthScreenProps<"ResetPassword">): ReactNode {
  const { email } = route.params;
  const showSnackbar = useShowSnackbar();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { code: "", password: "" },
  });
  const reset = useAuthentication<PasswordResetConfirmation>(
    (body, client) => confirmPasswordReset({ client, body }),
    {
      invalid_reset_code: () => setError("code", { message: "This code is wrong or has expired" }),
    },
  );
  const resend = useAccountRequest({
    sendRequest: (_input, client) => requestPasswordReset({ client, body: { email } }),
    onSuccess: () => showSnackbar({ text: "A new code is on its way" }),
  });
  const submitForm = (): void =>
    void handleSubmit(values => reset.sendRequest({ ...values, email }))();

  return (
    <Screen
      header={<StackHeader title="New password" />}
      footer={<Button label="Save and sign in" isLoading={reset.isPending} onPress={submitForm} />}>
      <FailureNotice title="Couldn't save your password" failure={reset.failure} />
      <Notice
        icon="mail"
        tone="primary"
        title="Check your email"
        message={`If ${email} has an account, a code is on its way. Look in spam too.`}
      />
      <FormTextField
        {...NEXT_FIELD}
        control={control}
        name="code"
        label="6-digit code"
        autoComplete="one-time-code"
        inputMode="numeric"
        onSubmitEditing={() => setFocus("password")}
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD}
        control={control}
        name="password"
        label="New password"
        onSubmitEditing={submitForm}
      />
      <FailureNotice title="Couldn't send the code" failure={resend.failure} />
      <Button
        label="Send a new code"
        variant="text"
        isLoading={resend.isPending}
        onPress={resend.sendRequest}
      />
      {reset.switchAccountDialog}
    </Screen>
  );
}
