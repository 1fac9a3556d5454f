import { EventEmitter } from "expo";
import { useState } from "react";
import { View } from "react-native";

class VideoPlayer extends EventEmitter {
  status = "readyToPlay";
  playing = false;

  constructor(source) {
    super();
    this.source = source;
  }

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  async replaceAsync(source) {
    this.source = source;
  }
}

export function useVideoPlayer(source, setUpPlayer) {
  return useState(() => {
    const player = new VideoPlayer(source);
    setUpPlayer?.(player);
    return player;
  })[0];
}

/** Tests reach the player, its source and its events through the `player` prop. */
export const VideoView = View;
