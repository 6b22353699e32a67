// The bake command declares RenderPass, RadiosityCount and the Camera values. Lengths are in metres, and y is up.
#version 3.7;
#include "shapes.inc"

#declare LightPass = 0;
#declare MaskPass = 1;
#declare MirrorPass = 2;
#declare MirrorMaskPass = 3;
#declare IsLit = (RenderPass = LightPass | RenderPass = MirrorPass);

// Every light is multiplied by this, so that sunlight fits a PNG's range.
#declare LightScale = 0.25;

global_settings {
  assumed_gamma 1
  max_trace_level 5
  #if (IsLit)
    radiosity {
      pretrace_start 0.08 pretrace_end 0.006
      count RadiosityCount, 4000 nearest_count 12 recursion_limit 2
      error_bound 0.5 low_error_factor 0.5 minimum_reuse 0.008 always_sample off
    }
  #end
}

camera {
  location 0 right x up y direction <0, CameraShiftY, CameraFocalLength>
  rotate y * CameraYawDegrees
  translate <CameraX, CameraY, CameraZ>
}

#include "materials.inc"
#include "props.inc"
#include "garden.inc"
