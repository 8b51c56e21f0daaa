import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { type PasswordResetRequest, requestPasswordReset } from "../../api/generated";
import { forgotPasswordSchema } from "../../components/auth/accountSchemas";
import { FailureNotice } from "../../components/auth/FailureNotice";
import { EMAIL_FIELD } from "../../components/auth/fieldProps";
import { Button } from "../../components/common/Button";
import { FormTextField } from "../../components/common/FormTextField";
import { MascotBubble } from "../../components/common/MascotBubble";
import { Screen } from "../../components/common/Screen";
import { StackHeader } from "../../components/common/StackHeader";
import { useAccountRequest } from "../../hooks/useAccountRequest";
import type { AuthScreenProps } from "../../navigation/routes";

export function ForgotPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<"ForgotPassword">): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(forgotPasswordSchema),
    defaultValues: route.params,
  });
  const { sendRequest, failure, isPending } = useAccountRequest<PasswordResetRequest>({
    sendRequest: (body, client) => requestPasswordReset({ client, body }),
    onSuccess: ({ email }) => navigation.navigate("ResetPassword", { email }),
  });
  const submitForm = (): void => void handleSubmit(sendRequest)();

  return (
    <Screen
      header={<StackHeader title="Forgot password" />}
      footer={<Button label="Send code" isLoading={isPending} onPress={submitForm} />}>
      {!failure && (
        <MascotBubble
          title="It happens!"
          message="We'll email you a code to choose a new password."
        />
      )}
      <FailureNotice title="Couldn't send the code" failure={failure} />
      <FormTextField
        {...EMAIL_FIELD}
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
