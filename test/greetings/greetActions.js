import { pressButton } from "../helpers/actions";

/** Opens the Greet sheet of the person with `displayName`, and presses each of `buttonNames`. */
export async function greetPerson(displayName, ...buttonNames) {
  for (const name of [new RegExp(`^${displayName},`), ...buttonNames]) {
    await pressButton(name);
  }
}

export function getLastSmsBody({ linking }) {
  return decodeURIComponent(linking.getOpenedUrls().at(-1).split("body=")[1]);
}
