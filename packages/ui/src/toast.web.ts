export { showSnackbar as toast } from "./snackbar";
