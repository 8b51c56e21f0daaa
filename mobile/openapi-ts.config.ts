import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "../server/openapi.json",
  // The generated runtime assumes DOM typings that React Native lacks. Call sites stay checked.
  output: {
    path: process.env.API_CLIENT_DIRECTORY ?? "src/api/generated",
    header: ["// @ts-nocheck"],
  },
  plugins: [
    { name: "@hey-api/client-axios", baseUrl: false, throwOnError: true },
    "@hey-api/typescript",
    { name: "zod", requests: false },
    { name: "@hey-api/sdk", client: false, validator: { response: true } },
  ],
});
