import { register } from "./src/app/register";

// Also the entry of Android's background tasks, which must find their handler.
register();
