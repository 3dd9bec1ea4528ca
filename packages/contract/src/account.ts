import { LANGUAGES } from "@car-auction/rules/vocabulary";
import { z } from "zod";
import { done, id, moment, route, STAFF_ROLES, text } from "./base";

export const THEMES = ["system", "light", "dark"] as const;
export type Theme = (typeof THEMES)[number];

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, "tooLong")
  .pipe(z.email("email"));

const codeSchema = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ""))
  .regex(/^\d{6}$/, "code");

const phoneSchema = z
  .string()
  .overwrite((typed) =>
    typed
      .replace(/[\s().\p{Pd}\p{Cf}]/gu, "")
      .replace(/^00/, "+")
      // Georgian mobiles are usually written without the country code or its plus.
      .replace(/^(?:995|0)?(5\d{8})$/, "+995$1"),
  )
  .regex(/^\+[1-9]\d{6,14}$/, "phone");

export const userSchema = z.object({
  id,
  authSubject: z.string(),
  name: z.string(),
  phone: z.string(),
  email: z.string(),
  language: z.enum(LANGUAGES),
  theme: z.enum(THEMES),
  staffRoles: z.array(z.enum(STAFF_ROLES)),
  createdAt: moment,
});
export type User = z.infer<typeof userSchema>;

export const profileSchema = z.object({
  name: text(120),
  phone: phoneSchema,
  language: z.enum(LANGUAGES),
});
export const codeRequestSchema = z.object({
  email: emailSchema,
  language: z.enum(LANGUAGES).optional(),
});
export const codeEntrySchema = codeRequestSchema.extend({ code: codeSchema });
export const signedInSchema = z.object({ token: z.string(), user: userSchema });

export const accountContract = {
  requestCode: route("POST", "/auth/email/request", "Mail a one-time code", { public: true })
    .input(codeRequestSchema)
    .output(done),
  verifyCode: route("POST", "/auth/email/verify", "Sign in with a mailed code", { public: true })
    .input(codeEntrySchema)
    .output(signedInSchema),
  providers: route("GET", "/auth/provider", "Whether a sign-in provider is configured", {
    public: true,
  }).output(z.object({ available: z.boolean() })),
  beginProvider: route(
    "POST",
    "/auth/provider/begin",
    "Get the provider's page for a new attempt",
    { public: true },
  )
    .input(z.object({ returnTo: z.string().max(200), language: z.enum(LANGUAGES).default("en") }))
    .output(z.object({ url: z.string(), codeVerifier: z.string() })),
  provider: route(
    "POST",
    "/auth/provider",
    "Sign in with the provider's answer (its query string)",
    { public: true },
  )
    .input(
      z.object({
        answer: z.string().max(8000),
        codeVerifier: z.string().min(43).max(128),
        language: z.enum(LANGUAGES).default("en"),
      }),
    )
    .output(signedInSchema),
  signOut: route("POST", "/auth/sign-out", "End this session").output(done),
  me: route("GET", "/me", "The signed-in user").output(userSchema),
  update: route("PATCH", "/me", "Change the profile")
    .input(profileSchema.extend({ theme: z.enum(THEMES) }).partial())
    .output(userSchema),
};

export const accountStaffContract = {};

export const accountErrors = {
  CODE_WRONG: 400,
  CODE_EXPIRED: 400,
  CODE_LOCKED: 429,
  CODE_SENT_TOO_OFTEN: 429,
  MAIL_FAILED: 503,
  PROVIDER_REFUSED: 400,
  PROVIDER_EMAIL_UNVERIFIED: 403,
  NOT_STAFF: 403,
  ROLE_REQUIRED: 403,
} as const;
