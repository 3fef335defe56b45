import january from "../data/nameDays/01.json";
import february from "../data/nameDays/02.json";
import march from "../data/nameDays/03.json";
import april from "../data/nameDays/04.json";
import may from "../data/nameDays/05.json";
import june from "../data/nameDays/06.json";
import july from "../data/nameDays/07.json";
import august from "../data/nameDays/08.json";
import september from "../data/nameDays/09.json";
import october from "../data/nameDays/10.json";
import november from "../data/nameDays/11.json";
import december from "../data/nameDays/12.json";
import movable from "../data/nameDays/movable.json";

/** Every feast as the data files store it. Of the feasts with one rule, the main one is first. */
export const FEASTS = [
  january,
  february,
  march,
  april,
  may,
  june,
  july,
  august,
  september,
  october,
  november,
  december,
  movable,
].flat();
